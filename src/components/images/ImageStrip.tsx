interface ImageStripProps {
  urls: string[];
}

export function ImageStrip(_props: ImageStripProps): null {
  return null;
}
