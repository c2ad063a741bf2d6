export default function IsbnImportScreen(): null {
  return null;
}
