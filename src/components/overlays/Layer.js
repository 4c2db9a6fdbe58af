import { useEffect } from 'react';
import { Modal } from 'react-native';
import { Scroller } from '../scrolling';
import { TapShield } from '../TapShield';
import { InPane } from '../theme';
import { countLayer } from './openLayers';

/** @type {('portrait' | 'landscape')[]} An iOS modal is portrait only unless told otherwise. */
const ANY_ORIENTATION = ['portrait', 'landscape'];

/**
 * The base of all that covers the window, for as long as it is mounted.
 * @param {object} props
 * @param {string} props.title
 * @param {() => void} props.onClose For Android's Back button and the Escape key.
 * @param {boolean} [props.transparent]
 * @param {import('react').ReactNode} props.children
 */
export function Layer({ title, onClose, transparent, children }) {
  useEffect(() => countLayer(), []);
  return (
    <Modal
      transparent={transparent}
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={ANY_ORIENTATION}
      aria-label={title}
      onRequestClose={onClose}
    >
      {/* The pane and the scrolling screen that opened it are not around it. */}
      <InPane value={false}>
        <Scroller value={null}>{children}</Scroller>
      </InPane>
      <TapShield />
    </Modal>
  );
}
