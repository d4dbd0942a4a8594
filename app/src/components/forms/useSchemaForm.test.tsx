import { nameSchema } from "@holdline/core";
import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { z } from "zod";
import { renderKit } from "../test/renderKit.tsx";
import { SubmitButton } from "./SubmitButton.tsx";
import { useSchemaForm } from "./useSchemaForm.ts";

function NameForm({ onSubmit }) {
  const form = useSchemaForm({
    schema: z.object({ name: nameSchema }),
    defaultValues: { name: "" },
    onSubmit,
  });
  return (
    <>
      <form.AppField name="name">{(field) => <field.Text label="Name" />}</form.AppField>
      <SubmitButton form={form} label="Save" />
    </>
  );
}

const save = () => userEvent.press(screen.getByRole("button", { name: "Save" }));

test("a field's error is in the reader's language, and goes once it is mended", async () => {
  const onSubmit = jest.fn();
  renderKit(<NameForm onSubmit={onSubmit} />, "fr");

  await save();
  expect(await screen.findByText("Remplissez ce champ.")).toBeOnTheScreen();
  expect(onSubmit).not.toHaveBeenCalled();

  await userEvent.type(screen.getByLabelText("Name"), "A");
  expect(screen.queryByText("Remplissez ce champ.")).toBeNull();
});

test("a failed save says why, and the same parsed values can be sent again", async () => {
  const onSubmit = jest.fn().mockRejectedValueOnce({ reason: "unreachable" });
  renderKit(<NameForm onSubmit={onSubmit} />);

  await userEvent.paste(screen.getByLabelText("Name"), " Hot line ");
  await save();
  expect(await screen.findByText(/reach the server/)).toBeOnTheScreen();

  await save();
  await waitFor(() =>
    expect(onSubmit.mock.calls).toEqual([[{ name: "Hot line" }], [{ name: "Hot line" }]]),
  );
  expect(screen.queryByText(/reach the server/)).toBeNull();
});
