import {
  errorCodes,
  isErrorWithCode,
  pick,
  types,
} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import type {DocumentPicker} from '../types';
import {createPickedFile} from './createPickedFile';

// Android providers label CSV inconsistently. On iOS, public.text covers CSV and TSV.
const DELIMITED_TEXT_TYPES = Platform.select({
  android: ['text/*', 'application/csv', 'application/octet-stream'],
  default: ['public.text'],
});

export const documentPicker: DocumentPicker = {
  async pickSpreadsheet() {
    try {
      // xls is selectable so that the server can explain how to convert it.
      const [file] = await pick({
        type: [...DELIMITED_TEXT_TYPES, types.xlsx, types.xls],
      });
      return createPickedFile(file);
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return null;
      }
      throw error;
    }
  },
};
