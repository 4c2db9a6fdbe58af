import { useEffect, useState } from 'react';
import { ImportFlow } from './ImportFlow';
import { takePickedFiles } from './pickedFiles';
import { usePickCsv } from './usePickCsv';

export function ImportScreen() {
  const [{ files, round }, setPicked] = useState(() => ({ files: takePickedFiles(), round: 0 }));
  const pickAgain = usePickCsv((others) => setPicked({ files: others, round: round + 1 }));
  useEffect(() => () => files.forEach((file) => file.dispose()), [files]);
  return <ImportFlow key={round} files={files} onPickAgain={pickAgain} />;
}
