import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';

const PAGE_SIZE = 100;

/** A card of rows for a sheet, which mounts all its content. A page can supply thousands, so they come in batches. */
export function PagedCard({ items, renderItem }) {
  const { t } = useTranslation();
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  return (
    <Card>
      {items.slice(0, shownCount).map(renderItem)}
      {items.length > shownCount && (
        <Row
          title={t('reader.showMore')}
          titleColor="link"
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </Card>
  );
}
