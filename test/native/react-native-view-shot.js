import { Platform } from 'react-native';
import { putFile } from './expo-file-system';

let taken = 0;

/** Neither platform writes where the share sheet can read, and iOS answers with a bare path. */
export const captureRef = jest.fn();

beforeEach(() =>
  captureRef.mockReset().mockImplementation(async (view, { format }) => {
    if (!view) throw new Error('findNodeHandle failed to resolve view=null');
    const path = `/app/tmp/ReactNative/snapshot-${(taken += 1)}.${format}`;
    putFile(`file://${path}`, 'a picture');
    return Platform.OS === 'ios' ? path : `file://${path}`;
  }),
);
