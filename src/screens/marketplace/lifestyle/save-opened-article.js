import { OPENED_ARTICLES_ENTRY } from '../../../api/queries/content';

// The entry is pinned, so the cache does not limit it. One article can exceed 20,000 characters.
const MAX_JSON_LENGTH = 80_000;

/** Saves `article` as the latest opened one, and drops the oldest beyond MAX_JSON_LENGTH. */
export function saveOpenedArticle(cache, article) {
  const savedArticles = cache.getData(OPENED_ARTICLES_ENTRY) ?? [];
  const articles = [article, ...savedArticles.filter(({ id }) => id !== article.id)];
  while (articles.length > 1 && JSON.stringify(articles).length > MAX_JSON_LENGTH) articles.pop();
  cache.setData(OPENED_ARTICLES_ENTRY, articles);
}
