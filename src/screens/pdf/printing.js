// Everything that only a PDF needs, so that it loads in one piece on first use.
export { printDocument } from '../../redux/device/printing/printDocument';
export { blindKey, blindMat } from './documents/blind';
export { tastingCard } from './documents/card';
export { tastingMat } from './documents/mat';
