import { articleSchema } from './lifestyle/article-schema.js';
import { scoresFeed } from './scores/scores-feed.js';

export default {
  endpoints: { scoresFeed },
  catalogCollections: { articles: { schema: articleSchema } },
};
