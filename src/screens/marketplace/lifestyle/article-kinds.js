import { plural, t } from '@lingui/core/macro';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import Music from 'lucide-react-native/icons/music';
import Newspaper from 'lucide-react-native/icons/newspaper';

import { localizeText } from '../../../utils/format-values';

const WORDS_PER_MINUTE = 200;

/** The look of each `kind` of article. `describeLength(article)` says how long it takes. */
export const ARTICLE_KINDS = {
  news: {
    icon: Newspaper,
    tone: 'primary',
    getLabel: () => t`News`,
    describeLength({ body }) {
      const minuteCount = Math.ceil(localizeText(body).split(/\s+/).length / WORDS_PER_MINUTE);
      return t`${minuteCount} min read`;
    },
  },
  music: {
    icon: Music,
    tone: 'rose',
    getLabel: () => t`Music`,
    describeLength({ tracks }) {
      const trackCount = tracks.length;
      return plural(trackCount, { one: '# track', other: '# tracks' });
    },
  },
  recipe: {
    icon: ChefHat,
    tone: 'warning',
    getLabel: () => t`Cooking`,
    describeLength: ({ durationMinutes }) => t`Ready in ${durationMinutes} min`,
  },
};
