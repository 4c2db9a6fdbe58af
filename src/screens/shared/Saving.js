import { ProgressBar } from '../../components/charts/ProgressBar';
import { useAppSelector } from '../../redux/hooks';
import { selectStorage } from '../../redux/storage/status';

/** How far a large change has come on its way to the disk. */
export function Saving() {
  const share = useAppSelector((state) => selectStorage(state).saveShare);
  return <ProgressBar label="Saving the records" percent={Math.floor(100 * share)} />;
}
