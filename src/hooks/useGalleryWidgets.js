import { useState } from 'react';

import { useAdapters } from './useAdapters';
import { applyWidgetCommand } from '../core/commands';
import { createGalleryState, GALLERY_SELECTION } from '../core/widgets/galleryState';
import { buildWidgetModel } from '../core/widgets/widgetModel';
import { readRenderOptions } from '../store/readRenderOptions';

function createGallery(adapters) {
  const renderOptions = readRenderOptions(adapters);
  return { renderOptions, state: createGalleryState(renderOptions) };
}

/** Runs widget previews on a state of their own, so that trying one never records a real check. */
export function useGalleryWidgets() {
  const adapters = useAdapters();
  const [gallery, setGallery] = useState(() => createGallery(adapters));

  return {
    buildModel: (kind, size) =>
      buildWidgetModel(gallery.state, { kind, size, ...GALLERY_SELECTION }, gallery.renderOptions),

    runCommand(command) {
      const renderOptions = readRenderOptions(adapters);
      adapters.haptics.playTap();
      setGallery(({ state }) => ({
        renderOptions,
        state: applyWidgetCommand(state, command, renderOptions.now).state,
      }));
    },

    resetGallery: () => setGallery(createGallery(adapters)),
  };
}
