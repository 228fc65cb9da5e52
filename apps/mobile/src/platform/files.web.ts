import type { Files } from '@harvest/field';

import { download } from './download.web.ts';

export const files: Files = {
  save(fileName, json) {
    download(fileName, json, 'application/json');
    return Promise.resolve(true);
  },
};
