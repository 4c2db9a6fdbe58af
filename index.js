import { registerRootComponent } from 'expo';
import { App } from './App';
import { launchJournal } from './src/redux/launch';
import { keepPhotos } from './src/redux/device/photos/keepPhotos';

// Outside React, so that one store outlives an Android activity that is made again.
const journal = launchJournal();
keepPhotos(journal.store);

registerRootComponent(function WhiskyJournal() {
  return <App journal={journal} />;
});
