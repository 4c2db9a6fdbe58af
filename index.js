import { registerRootComponent } from 'expo';
import { App } from './App';
import { launchJournal } from './src/redux/launch';

// Outside React, so that one store outlives an Android activity that is made again.
const journal = launchJournal();

registerRootComponent(function WhiskyJournal() {
  return <App journal={journal} />;
});
