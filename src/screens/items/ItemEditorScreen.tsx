export default function ItemEditorScreen(): null {
  return null;
}
