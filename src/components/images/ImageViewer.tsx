interface ImageViewerProps {
  url: string | null;
  onClose: () => void;
}

export function ImageViewer(_props: ImageViewerProps): null {
  return null;
}
