import { useState } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/frames/Screen';
import { isHomeScreenPutOff, putOffHomeScreen } from '../../redux/device/install/browserInstall';
import { selectInstall } from '../../redux/device/install/status';
import { useInitialSelector } from '../../redux/hooks';
import { HomeScreenSteps, WHY_HOME_SCREEN } from './HomeScreenSteps';

/**
 * Stands before the tabs in a browser on an iPhone or iPad.
 * @param {{children: import('react').ReactNode}} props
 */
export function HomeScreenOffer({ children }) {
  const { needsHomeScreen } = useInitialSelector(selectInstall);
  const [isShown, setShown] = useState(() => needsHomeScreen && !isHomeScreenPutOff());
  if (!isShown) return children;

  function putOff() {
    putOffHomeScreen();
    setShown(false);
  }
  const stay = <Button label="Continue in the browser" variant="quiet" grow onPress={putOff} />;
  return (
    <Screen modal footer={stay}>
      <EmptyState title="Add it to your Home Screen" text={WHY_HOME_SCREEN}>
        <HomeScreenSteps />
      </EmptyState>
    </Screen>
  );
}
