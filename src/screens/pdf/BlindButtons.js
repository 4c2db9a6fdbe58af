import { PdfButton } from './PdfButton';

/** @param {{name: string, glasses: number}} props */
export function BlindMatButton({ name, glasses }) {
  return <PdfButton label="Mat and score sheet" make={({ blindMat }) => blindMat(name, glasses)} />;
}

/** @param {{name: string, pours: import('../../redux/blind/facts').Facts[]}} props Glass A first. */
export function BlindKeyButton({ name, pours }) {
  return <PdfButton label="Print the key" make={({ blindKey }) => blindKey(name, pours)} />;
}
