import { InteractionManager } from 'react-native';
import { config } from 'zod';

// zod would otherwise try `new Function`, which the page's content security policy forbids.
config({ jitless: true });

// Lists draw their further rows in an idle callback, which Chromium can withhold for good. With a deadline they use a timer.
InteractionManager.setDeadline(10);
