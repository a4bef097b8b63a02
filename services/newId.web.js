// Browsers withhold randomUUID() from plain-http pages, such as one served to a tablet at home.

export { v4 as newId } from 'uuid';
