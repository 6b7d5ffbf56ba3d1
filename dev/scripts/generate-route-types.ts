import { runCommand } from './commands';

// Writes the route types of expo-router to .expo/types without starting Metro.
runCommand('npx expo customize tsconfig.json');
