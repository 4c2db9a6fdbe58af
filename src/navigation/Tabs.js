import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  BottleWineIcon,
  ChartColumnIcon,
  EllipsisIcon,
  NotebookPenIcon,
  RouteIcon,
} from '../components/icons';
import { useIsWide } from '../components/theme';
import { UpdateOffer } from '../screens/install/UpdateOffer';
import { UnfinishedNoteOffer } from '../screens/tastings/list/UnfinishedNoteOffer';
import { PAGES } from './routes';
import { screensNamed, stackOf } from './stack';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

/**
 * @param {keyof import('./routes').Routes} title Also the name of its first screen.
 * @param {import('../components/icons').Icon} Icon
 */
const tabOf = (title, Icon) => ({
  stack: stackOf(title, screensNamed(PAGES)),
  options: {
    title,
    tabBarIcon: (/** @type {{color: string, size: number}} */ { color, size }) => (
      <Icon color={color} size={size} />
    ),
  },
});

const TABS = [
  tabOf('Cellar', BottleWineIcon),
  tabOf('Tastings', NotebookPenIcon),
  tabOf('Flights', RouteIcon),
  tabOf('Dashboard', ChartColumnIcon),
  tabOf('More', EllipsisIcon),
];

/** @param {import('./routes').ScreenProps<'Tabs'>} props */
export function Tabs({ navigation }) {
  const wide = useIsWide();
  const { bottom } = useSafeAreaInsets();
  return (
    <>
      <UpdateOffer />
      <Tab.Navigator
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{
          headerShown: false,
          tabBarPosition: wide ? 'left' : 'bottom',
          // With the tabs at the side, nothing else keeps a screen off the home bar.
          sceneStyle: { paddingBottom: wide ? bottom : 0 },
        }}
      >
        {TABS.map(({ stack, options }) => (
          <Tab.Screen
            key={options.title}
            name={`${options.title}Tab`}
            component={stack}
            options={options}
          />
        ))}
      </Tab.Navigator>
      <UnfinishedNoteOffer onContinue={(links) => navigation.navigate('TastingForm', links)} />
    </>
  );
}
