interface ScannerPanelProps {
  onCode: (text: string) => void;
  kind: 'qr' | 'isbn' | 'all';
}

export function ScannerPanel(_props: ScannerPanelProps): null {
  return null;
}
