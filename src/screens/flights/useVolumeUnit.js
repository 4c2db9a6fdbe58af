import { useAppSelector } from '../../redux/hooks';
import { selectSettings } from '../../redux/settings/slice';

export const useVolumeUnit = () => useAppSelector((state) => selectSettings(state).volumeUnit);
