export { customerVocabulary } from './customers/columns';
export { customerImporter } from './customers/importer';
export type { Importer, Vocabulary } from './importer';
export { Intake, type Candidate } from './intake';
export { headingDepth, layoutOf, likeliestHeadings } from './layout';
export { partVocabulary } from './parts/columns';
export { partImporter } from './parts/importer';
export * from './terms';
