import { ProgressBar } from '../../components/charts/ProgressBar';
import { selectStorage } from '../../redux/device/storage/status';
import { useAppSelector } from '../../redux/hooks';

/** How far a large change has come on its way to the disk. */
export function Saving() {
  const share = useAppSelector((state) => selectStorage(state).saveShare);
  return <ProgressBar label="Saving the records" percent={Math.floor(100 * share)} />;
}
