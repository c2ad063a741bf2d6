export default function ImportExportScreen(): null {
  return null;
}
