export default function FoldersScreen(): null {
  return null;
}
