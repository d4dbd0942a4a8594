import { program } from "commander";
import { modelSettings, readSettings } from "#settings.ts";
import { printResetCode, setSupportStaff } from "./accounts.ts";
import { fetchModel } from "./fetchModel.ts";

program.name("npm run operator --").description("Commands for whoever runs a Holdline server");

program
  .command("fetch-model")
  .description("download the food recognition model into MODEL_FOLDER")
  .action(() => {
    const { MODEL_FOLDER, HF_ENDPOINT } = readSettings(modelSettings);
    return fetchModel(MODEL_FOLDER, HF_ENDPOINT);
  });

program
  .command("reset-code <email>")
  .description("make a one-time code that sets a new password")
  .action(printResetCode);

program
  .command("support-staff <email>")
  .description("give an account the support inbox")
  .option("--remove", "take it away instead")
  .action((email: string, { remove }: { remove?: boolean }) => setSupportStaff(email, !remove));

await program.parseAsync().catch((error: Error) => program.error(error.message));
