import Share from 'react-native-share';
import type {LinkSharer} from '../types';

export const linkSharer: LinkSharer = {
  canShare: true,
  async shareLink({title, url}) {
    await Share.open({title, subject: title, url, failOnCancel: false});
  },
};
