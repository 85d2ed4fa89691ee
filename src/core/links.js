export const LINK_PREFIX = 'app://';

export const ADD_ITEM_PATH = 'add';

export const ADD_ITEM_URL = `${LINK_PREFIX}${ADD_ITEM_PATH}`;
