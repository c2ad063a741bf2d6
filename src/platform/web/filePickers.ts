import type {DocumentPicker, ImagePicker, PickedFile} from '../types';

// Safari converts HEIC to JPEG only when accept does not include HEIC.
const IMAGE_TYPES = 'image/jpeg,image/png,image/webp,image/gif';
// .xls is selectable so that the server can explain how to convert it.
const SPREADSHEET_TYPES = '.csv,.tsv,.txt,.xlsx,.xls';

interface FileDialogOptions {
  accept: string;
  multiple?: boolean;
  capture?: 'environment';
}

function openFileDialog(options: FileDialogOptions): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), options, {
    type: 'file',
    hidden: true,
  });
  // iOS Safari fires no change event on a detached input.
  document.body.append(input);
  return new Promise(resolve => {
    const handleClose = (): void => {
      resolve(Array.from(input.files ?? []));
      input.remove();
    };
    input.addEventListener('change', handleClose);
    input.addEventListener('cancel', handleClose);
    input.click();
  });
}

function createPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    mimeType: file.type,
    sizeBytes: file.size,
    appendToFormData: (formData, fieldName) => formData.append(fieldName, file),
  };
}

export const imagePicker: ImagePicker = {
  // Only mobile browsers implement HTML Media Capture.
  hasCamera: 'capture' in HTMLInputElement.prototype,
  async pickImages({source, maxCount}) {
    const files = await openFileDialog(
      source === 'camera'
        ? {accept: IMAGE_TYPES, capture: 'environment'}
        : {accept: IMAGE_TYPES, multiple: maxCount > 1},
    );
    if (files.length === 0) {
      return {status: 'cancelled'};
    }
    const images = files.slice(0, maxCount).map(file => ({
      ...createPickedFile(file),
      previewUri: URL.createObjectURL(file),
    }));
    return {status: 'picked', images};
  },
};

export const documentPicker: DocumentPicker = {
  async pickSpreadsheet() {
    const [file] = await openFileDialog({accept: SPREADSHEET_TYPES});
    return file ? createPickedFile(file) : null;
  },
};
