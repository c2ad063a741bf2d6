import {
  BarcodeDetector,
  prepareZXingModule,
  type BarcodeFormat,
} from 'barcode-detector/ponyfill';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';
import type {CodeKind} from '../types';

const FORMATS_BY_KIND: Record<CodeKind, BarcodeFormat[]> = {
  qr: ['qr_code'],
  isbn: ['ean_13'],
  all: ['qr_code', 'ean_13'],
};

// The default locateFile loads the binary from a CDN.
const overrides = {locateFile: (): string => wasmUrl};

export async function createDetector(kind: CodeKind): Promise<BarcodeDetector> {
  await prepareZXingModule({overrides, fireImmediately: true});
  return new BarcodeDetector({formats: FORMATS_BY_KIND[kind]});
}
