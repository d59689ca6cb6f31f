"""Prints the OpenAPI document of the production routes."""

import json

from tredici.app import create_app
from tredici_dev.app import create_dev_settings
from tredici_dev.databases import DEFAULT_DATABASE_URL
from tredici_dev.fake_clock import FakeClock
from tredici_dev.fake_mailer import FakeMailer

if __name__ == "__main__":
    app = create_app(create_dev_settings(DEFAULT_DATABASE_URL), FakeMailer(), FakeClock(), None)
    print(json.dumps(app.openapi(), indent=2))
