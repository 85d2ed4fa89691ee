import { buildRenderOptions } from './builders';
import { buildWidgetModel } from '../../src/core/widgets/widgetModel';

/** Returns `buildModel(state, renderOptionOverrides)` for one `widgetConfig`. */
export function createModelBuilder(widgetConfig) {
  return (state, overrides) => buildWidgetModel(state, widgetConfig, buildRenderOptions(overrides));
}
