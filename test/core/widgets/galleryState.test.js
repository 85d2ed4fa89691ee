import { createGalleryState, GALLERY_SELECTION } from '../../../src/core/widgets/galleryState';
import { WIDGET_SIZES_BY_KIND } from '../../../src/core/widgets/widgetModel';
import { buildRenderOptions } from '../../support/builders';
import { createModelBuilder } from '../../support/widgetModels';

test.each(Object.entries(WIDGET_SIZES_BY_KIND))('gives %s content to draw', (kind, [size]) => {
  const buildModel = createModelBuilder({ kind, size, ...GALLERY_SELECTION });

  expect(buildModel(createGalleryState(buildRenderOptions())).status).toBe('active');
});
