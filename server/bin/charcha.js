#!/usr/bin/env node
import { program, runCommand } from "../src/cli/program.js";

await runCommand(() => program.parseAsync());
