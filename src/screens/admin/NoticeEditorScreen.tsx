export default function NoticeEditorScreen(): null {
  return null;
}
