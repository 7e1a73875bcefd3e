import { getSubtopic, getTopicSubtopics } from '../../src/content';

/** Five 320 px columns with their gaps. */
const GALLERY_WIDTH = 1648;
const GALLERY_PAGE = { viewport: { width: GALLERY_WIDTH, height: 600 }, prepare: fitViewportToGallery };
const COLUMN_INDICES = [0, 1, 2, 3, 4];

async function fitViewportToGallery(page) {
  // Math wraps, and figures take their size, a few frames after their containers are measured.
  await page.waitForTimeout(1500);
  const { height } = await page.getByTestId('gallery').boundingBox();
  await page.setViewportSize({ width: GALLERY_WIDTH, height: Math.ceil(height) });
}

/** A topic shows one item per subtopic. A subtopic shows difficulties 1 to 5, or five seeds of the given difficulty. */
function listItemRequests(id, { mode, seed, difficulty }) {
  if (getSubtopic(id)) {
    return COLUMN_INDICES.map((index) => ({
      subtopicId: id,
      mode,
      seed: seed + index,
      difficulty: difficulty ?? index + 1,
    }));
  }
  const subtopics = getTopicSubtopics(id);
  if (subtopics.length === 0) {
    throw new Error(`--items "${id}" is neither a topic id nor a subtopic id.`);
  }
  return subtopics.map((subtopic) => ({ subtopicId: subtopic.id, mode, seed, difficulty: difficulty ?? 5 }));
}

export function listItemCaptures({ ids, languages, ...itemOptions }) {
  return ids.flatMap((id) =>
    languages.map((language) => ({
      ...GALLERY_PAGE,
      fileName: ['items', id, itemOptions.mode, itemOptions.difficulty, language].filter(Boolean).join('.'),
      launchOptions: { gallery: 'items', language, requests: listItemRequests(id, itemOptions) },
    })),
  );
}

export function listFigureCaptures({ languages }) {
  return languages.map((language) => ({
    ...GALLERY_PAGE,
    fileName: `figures.${language}`,
    launchOptions: { gallery: 'figures', language },
  }));
}
