import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { App } from './App';
import { otherWindows } from './src/redux/storage/otherWindows';
import { openJournal } from './src/redux/store';

// Outside React, so that one store outlives an Android activity that is made again.
const journal = openJournal(createAsyncStorage('journal'), { otherWindows });

registerRootComponent(function WhiskyJournal() {
  return <App journal={journal} />;
});
