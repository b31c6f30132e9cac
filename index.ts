import { backgroundSteps } from './background-steps';
import { config } from './config';
import { registerApp } from './root';
import { runBackgroundWork } from './shared/runtime';
import { createAndroidServices } from './shared/services/android';
import { registerBackgroundTask } from './shared/services/android/background-task';

const runtime = registerApp(createAndroidServices(config));

void registerBackgroundTask(() => runBackgroundWork(runtime, backgroundSteps));
