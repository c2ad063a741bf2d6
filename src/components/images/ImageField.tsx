interface ImageFieldProps {
  label: string;
  purpose: 'item' | 'message' | 'support';
  urls: string[];
  onChange: (urls: string[]) => void;
  maxCount: number;
  onUploadingChange?: (isUploading: boolean) => void;
}

export function ImageField(_props: ImageFieldProps): null {
  return null;
}
