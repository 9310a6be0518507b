import type { Phone } from '../../e2e/harness/Phone';
import type { Stage } from '../../e2e/harness/Stage';
import type { SampleGroup } from '../sample/SampleGroup';

export interface SceneTools {
  stage: Stage;
  group: SampleGroup;
  /** Saves what the phone shows as docs/pictures/<name>.png. */
  capture: (phone: Phone, name: string) => Promise<void>;
}

/** Each file in scenes/ exports one, named `scene`. */
export type Scene = (tools: SceneTools) => Promise<void>;
