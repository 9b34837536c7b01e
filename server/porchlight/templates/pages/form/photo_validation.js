// A rejected post clears the file input, so a form with photos is validated before the upload.
const form = document.querySelector('.quote-form');
const { email, phone, photos } = form.elements;
const { maxCount, maxMegabytes } = photos.dataset;

function findPhotoError() {
  if (photos.files.length > maxCount) return `Choose ${maxCount} photos or fewer.`;
  const oversizedFile = [...photos.files].find(({ size }) => size > maxMegabytes * 1024 * 1024);
  return oversizedFile ? `${oversizedFile.name} is over ${maxMegabytes} MB.` : '';
}

form.addEventListener('input', () => {
  form.noValidate = photos.files.length === 0;
  photos.setCustomValidity(findPhotoError());
  const isContactMissing = !form.noValidate && !email.value && !phone.value;
  phone.setCustomValidity(isContactMissing ? 'Add an email or a phone number.' : '');
});

photos.addEventListener('change', () => photos.reportValidity());
