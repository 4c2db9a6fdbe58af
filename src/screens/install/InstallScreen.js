import { Button } from '../../components/Button';
import { Screen } from '../../components/frames/Screen';
import {
  CircleCheckIcon,
  DownloadIcon,
  ShieldCheckIcon,
  SmartphoneIcon,
  TriangleAlertIcon,
} from '../../components/icons';
import { Card, Columns, Row, Stack } from '../../components/layout';
import { MenuRow } from '../../components/MenuRow';
import { Text } from '../../components/Text';
import { useColors } from '../../components/theme';
import { install } from '../../redux/device/install/browserInstall';
import { selectInstall } from '../../redux/device/install/status';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { useAppNavigation } from '../shared/useAppNavigation';
import { HomeScreenSteps, WHY_HOME_SCREEN } from './HomeScreenSteps';

const titleOf = (/** @type {boolean} */ isInstalled) =>
  isInstalled ? 'On this device' : 'Install the app';

const protectionOf = (/** @type {boolean} */ isProtected) =>
  isProtected ? 'Storage is protected' : 'Storage is not protected';

/** For More. The phone apps have nothing to say here. */
export function InstallRow() {
  const navigation = useAppNavigation();
  const { inBrowser, isInstalled, isProtected } = useAppSelector(selectInstall);
  if (!inBrowser) return null;
  return (
    <MenuRow
      icon={isInstalled && isProtected ? ShieldCheckIcon : SmartphoneIcon}
      title={titleOf(isInstalled)}
      note={protectionOf(isProtected)}
      onPress={() => navigation.navigate('Install')}
    />
  );
}

/** @param {{isGood: boolean, title: string, text: string}} props */
function Finding({ isGood, title, text }) {
  const { good, warn } = useColors();
  const Glyph = isGood ? CircleCheckIcon : TriangleAlertIcon;
  return (
    <Row top gap="md">
      <Glyph size={22} color={isGood ? good : warn} />
      <Stack grow gap="xs">
        <Text variant="strong">{title}</Text>
        <Text variant="small" tone="muted">
          {text}
        </Text>
      </Stack>
    </Row>
  );
}

function BrowserInstall() {
  const dispatch = useAppDispatch();
  const { canInstall } = useAppSelector(selectInstall);
  return (
    <Card>
      <Text>Installed, it opens from an icon of its own, with the same journal.</Text>
      {canInstall ? (
        <Button label="Install" icon={DownloadIcon} onPress={() => dispatch(install())} />
      ) : (
        <Text tone="muted">Look for Install or Add to Home screen in the browser’s menu.</Text>
      )}
    </Card>
  );
}

/** @param {import('../../navigation/routes').ScreenProps<'Install'>} props */
export function InstallScreen({ navigation }) {
  const { isInstalled, needsHomeScreen, isProtected, worksOffline } = useAppSelector(selectInstall);
  const risk = needsHomeScreen
    ? WHY_HOME_SCREEN
    : 'The browser may erase the journal to make room, so the Dashboard asks for a backup every week.';
  return (
    <Screen title={titleOf(isInstalled)} onBack={navigation.goBack}>
      <Columns>
        <Card gap="lg">
          <Finding
            isGood={isProtected}
            title={protectionOf(isProtected)}
            text={isProtected ? 'The journal stays until you remove the app or its data.' : risk}
          />
          <Finding
            isGood={worksOffline}
            title={worksOffline ? 'Works offline' : 'Does not work offline yet'}
            text={
              worksOffline
                ? 'All of the app is on this device.'
                : 'That takes one full visit to an https address, outside a private window.'
            }
          />
        </Card>
        {!isInstalled && (
          <Stack gap="lg">{needsHomeScreen ? <HomeScreenSteps /> : <BrowserInstall />}</Stack>
        )}
      </Columns>
    </Screen>
  );
}
