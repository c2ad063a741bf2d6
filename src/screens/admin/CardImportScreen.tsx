export default function CardImportScreen(): null {
  return null;
}
