import SectionTitle from '../../../components/ui/section-title';
import CardRow from '../card-row';

/** A titled, scrolling row of `items`. It is absent if there are none. */
export default function CardCarousel({ title, items, renderCard }) {
  if (items.length === 0) return null;
  return (
    <>
      <SectionTitle title={title} />
      <CardRow>{items.map(renderCard)}</CardRow>
    </>
  );
}
