import {
  errorStatuses,
  MAX_UPLOAD_BYTES,
  type UploadPurpose,
} from '@lendcrate/domain';
import {useEffect, useRef, useState} from 'react';
import {usePlatform} from '../context/PlatformContext';
import type {ImageSource, PickedImage} from '../platform/types';
import {uploadImage} from '../services/uploadsApi';
import {ApiError, isRetryableError} from '../utils/ApiError';

export interface ImageUploadOptions {
  purpose: UploadPurpose;
  urls: string[];
  onChange: (urls: string[]) => void;
  maxCount: number;
  onUploadingChange?: (isUploading: boolean) => void;
}

export type ImageFailure =
  | {kind: 'denied' | 'unavailable'; source: ImageSource}
  | {kind: 'upload'; error: unknown; retry?: () => void};

export interface ImageUploads {
  urls: string[];
  pendingImages: PickedImage[];
  isUploading: boolean;
  remainingCount: number;
  failure: ImageFailure | null;
  isChoosingSource: boolean;
  /** Asks for the source first on a device that has a camera. */
  startPicking: () => void;
  cancelPicking: () => void;
  pickImages: (source: ImageSource) => Promise<void>;
  removeUrl: (url: string) => void;
}

/** Picks images and uploads them in order, appending each URL through onChange. */
export function useImageUploads(options: ImageUploadOptions): ImageUploads {
  const {imagePicker} = usePlatform();
  const [pendingImages, setPendingImages] = useState<PickedImage[]>([]);
  const [failure, setFailure] = useState<ImageFailure | null>(null);
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  // An upload outlives the render that started it, and urls can change meanwhile.
  const latestOptions = useRef(options);
  const isUploading = pendingImages.length > 0;
  const remainingCount =
    options.maxCount - options.urls.length - pendingImages.length;

  useEffect(() => {
    latestOptions.current = options;
  });
  useEffect(() => {
    if (!isUploading) {
      return undefined;
    }
    latestOptions.current.onUploadingChange?.(true);
    return () => latestOptions.current.onUploadingChange?.(false);
  }, [isUploading]);

  async function appendImage(image: PickedImage): Promise<void> {
    if ((image.sizeBytes ?? 0) > MAX_UPLOAD_BYTES) {
      throw new ApiError(
        'payload_too_large',
        `sizeBytes ${image.sizeBytes} exceeds ${MAX_UPLOAD_BYTES}`,
        {status: errorStatuses.payload_too_large},
      );
    }
    const {url} = await uploadImage(image, options.purpose);
    const urls = [...latestOptions.current.urls, url];
    latestOptions.current = {...latestOptions.current, urls};
    latestOptions.current.onChange(urls);
  }

  async function uploadImages(images: PickedImage[]): Promise<void> {
    setFailure(null);
    for (const [index, image] of images.entries()) {
      const remainingImages = images.slice(index);
      setPendingImages(remainingImages);
      try {
        await appendImage(image);
      } catch (error) {
        if (isRetryableError(error)) {
          setFailure({
            kind: 'upload',
            error,
            retry: () => uploadImages(remainingImages),
          });
          break;
        }
        setFailure({kind: 'upload', error});
      }
    }
    setPendingImages([]);
  }

  async function pickImages(source: ImageSource): Promise<void> {
    const result = await imagePicker.pickImages({
      source,
      maxCount: remainingCount,
    });
    // The dialog closes only now: iOS cannot present the picker while a modal is being dismissed.
    setIsChoosingSource(false);
    if (result.status === 'picked') {
      await uploadImages(result.images);
    } else if (result.status !== 'cancelled') {
      setFailure({kind: result.status, source});
    }
  }

  return {
    urls: options.urls,
    pendingImages,
    isUploading,
    remainingCount,
    failure,
    isChoosingSource,
    startPicking: () =>
      imagePicker.hasCamera ? setIsChoosingSource(true) : pickImages('library'),
    cancelPicking: () => setIsChoosingSource(false),
    pickImages,
    removeUrl: removedUrl =>
      options.onChange(options.urls.filter(url => url !== removedUrl)),
  };
}
