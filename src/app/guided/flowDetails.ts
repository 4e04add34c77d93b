import type { LucideIcon } from 'lucide-react-native';
import Heart from 'lucide-react-native/icons/heart';
import Signpost from 'lucide-react-native/icons/signpost';
import Tornado from 'lucide-react-native/icons/tornado';

import type { FlowName } from '@/core/guided/flows';

type FlowDetails = { label: string; description: string; icon: LucideIcon };

export const FLOW_DETAILS: Record<FlowName, FlowDetails> = {
  feeling: { label: 'Feeling', description: 'Put it into words and understand it', icon: Heart },
  overwhelm: {
    label: 'Overwhelm',
    description: 'Untangle it, and end with next steps',
    icon: Tornado,
  },
  decision: {
    label: 'Decision',
    description: 'Weigh it up, and end with next steps',
    icon: Signpost,
  },
};
