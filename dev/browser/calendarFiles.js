/** Picks a file with `text` on the open import screen of `phone`. */
export async function chooseCalendarFile(phone, text, name = 'Personal.ics') {
  await phone.page.evaluate(
    file =>
      window.platform.documentPicker.setNextResult({
        status: 'success',
        name: file.name,
        bytes: new TextEncoder().encode(file.text),
      }),
    {name, text},
  );
  await phone.pressControl('Choose a file');
}
