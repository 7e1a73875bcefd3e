import Figure from '../../src/components/charts/Figure';
import Card from '../../src/components/ui/Card';
import { SAMPLE_FIGURES } from '../../test/support/sampleFigures';
import GalleryColumn from './GalleryColumn';

export default function FigureColumns() {
  return Object.entries(SAMPLE_FIGURES).map(([name, figure]) => (
    <GalleryColumn key={name} title={name}>
      <Card>
        <Figure figure={figure} maxHeight={240} />
      </Card>
    </GalleryColumn>
  ));
}
