import SectionTitle from '../../components/ui/section-title';
import CardRow from './card-row';

/** A scrolling row of `items` under a `title` and an optional `action`. Without items it is absent. */
export default function CardCarousel({ title, action, items = [], renderCard }) {
  if (items.length === 0) return null;
  return (
    <>
      <SectionTitle title={title} action={action} />
      <CardRow>{items.map(renderCard)}</CardRow>
    </>
  );
}
