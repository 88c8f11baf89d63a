import { DEEP_LINK_PATTERNS } from '@cavalletto/domain/common/deepLinks';
import type { LinkingOptions } from '@react-navigation/native';
import type { StackParams } from './types';

export const linking: LinkingOptions<StackParams> = {
  prefixes: ['cavalletto://'],
  config: {
    // A linked screen opens above the tabs, so that its back button has a destination.
    initialRouteName: 'Tabs',
    screens: DEEP_LINK_PATTERNS,
  },
};
