from tests.support.learners import LearnerClient

EMAIL = "hana@example.com"


class EmailSignIn:
    """The steps of e-mail sign-in, as the app performs them."""

    def __init__(self, app, client, mail_sender):
        self.app = app
        self.client = client
        self.mail_sender = mail_sender

    async def request_code(self, email=EMAIL, **fields):
        return await self.client.post("/auth/email/request", json={"email": email, **fields})

    async def receive_code(self, email=EMAIL):
        (await self.request_code(email)).raise_for_status()
        return self.mail_sender.find_code(email)

    async def verify_code(self, code, email=EMAIL, **fields):
        body = {"email": email, "code": code, **fields}
        return await self.client.post("/auth/email/verify", json=body)

    async def fail_verification(self, failure_count, email=EMAIL):
        for _ in range(failure_count):
            assert (await self.verify_code("wrong", email)).status_code == 400

    async def sign_in(self, email=EMAIL, **fields):
        response = await self.verify_code(await self.receive_code(email), email, **fields)
        return build_learner_client(self.app, response)


def build_learner_client(app, response):
    session = response.raise_for_status().json()
    return LearnerClient(app, session["user"]["id"], session["token"])


def get_error(response):
    return response.status_code, response.json()["code"]
