import { useAppNavigation } from '../shared/useAppNavigation';
import { handOver } from './pickedFiles';
import { usePickCsv } from './usePickCsv';

/** Asks for files, and opens their preview. */
export function useStartImport() {
  const navigation = useAppNavigation();
  return usePickCsv((files) => {
    handOver(files);
    navigation.navigate('Import');
  });
}
