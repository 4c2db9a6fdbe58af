import { WishFormScreen } from './WishFormScreen';
import { WishlistScreen } from './WishlistScreen';

/**
 * @typedef {object} Params
 * @property {undefined} Wishlist
 * @property {{id: string} | undefined} WishForm
 */

export const routes = {
  pages: { Wishlist: () => WishlistScreen },
  forms: { WishForm: () => WishFormScreen },
};
